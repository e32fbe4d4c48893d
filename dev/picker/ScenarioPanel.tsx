import type { ScenarioGroup, ScenarioSummary } from "../scenarios/types";
import { ChoiceGroup } from "./ChoiceGroup";

type ScenarioPanelProps = {
	title: string;
	groups: ScenarioGroup<ScenarioSummary>[];
	selectedScenario: ScenarioSummary;
	onSelect: (scenario: ScenarioSummary) => void;
};

export function ScenarioPanel({ title, groups, selectedScenario, onSelect }: ScenarioPanelProps) {
	return (
		<section>
			<h2>{title}</h2>
			<p>{selectedScenario.description}</p>
			{groups.map((group) => (
				<ChoiceGroup
					key={group.title}
					title={group.title}
					values={group.scenarios}
					selectedValue={selectedScenario}
					formatValue={(scenario) => scenario.title}
					onSelect={onSelect}
				/>
			))}
		</section>
	);
}
