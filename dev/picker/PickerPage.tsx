import "./picker.css";
import { useFonts } from "expo-font";
import { useState } from "react";
import { LANGUAGES } from "@/i18n/languages";
import { fontSourcesByFamily } from "@/theme/fonts";
import {
	APP_PATH,
	APPEARANCES,
	formatLaunchQuery,
	type LaunchOptions,
	PHONE_SIZES,
	PHONES,
} from "../launchOptions";
import { DEVICE_GROUPS } from "../scenarios/deviceScenarios";
import { LABEL_GROUPS, selectScenarios } from "../scenarios/selectScenarios";
import { ChoiceGroup } from "./ChoiceGroup";
import { DeviceLogPanel } from "./DeviceLogPanel";
import { PhoneFrame } from "./PhoneFrame";
import { ScenarioPanel } from "./ScenarioPanel";

const FONT_SCALES = [1, 1.3, 2];

/** The app in a phone-sized frame, beside the controls that restart it with other options. */
export function PickerPage({ initialOptions }: { initialOptions: LaunchOptions }) {
	useFonts(fontSourcesByFamily);
	const [options, setOptions] = useState(initialOptions);
	const [launchCount, setLaunchCount] = useState(0);
	const { label, device } = selectScenarios(options.scenario);

	function launchApp(changes: Partial<LaunchOptions>) {
		const nextOptions = { ...options, ...changes };
		history.replaceState(null, "", formatLaunchQuery(nextOptions));
		setOptions(nextOptions);
		setLaunchCount(launchCount + 1);
	}

	return (
		<div className="picker-page">
			<PhoneFrame
				key={launchCount}
				phone={PHONES[options.size]}
				url={APP_PATH + formatLaunchQuery(options)}
			/>
			<main className="picker">
				<header>
					<div>
						<h1>Benchtag preview</h1>
						<p>Pick a label to hold it in front of the camera. Each choice restarts the app.</p>
					</div>
					<button type="button" onClick={() => launchApp({})}>
						Restart app
					</button>
				</header>
				<ScenarioPanel
					title="Label"
					groups={LABEL_GROUPS}
					selectedScenario={label}
					onSelect={({ id }) => launchApp({ scenario: `${id},${device.id}` })}
				/>
				<ScenarioPanel
					title="Device"
					groups={DEVICE_GROUPS}
					selectedScenario={device}
					// Removes the label, whose Result would cover the device state.
					onSelect={({ id }) => launchApp({ scenario: id })}
				/>
				<section>
					<h2>System settings</h2>
					<ChoiceGroup
						title="Appearance"
						values={APPEARANCES}
						selectedValue={options.appearance}
						formatValue={(appearance) => (appearance === "dark" ? "Dark" : "Light")}
						onSelect={(appearance) => launchApp({ appearance })}
					/>
					<ChoiceGroup
						title="Language"
						values={LANGUAGES}
						selectedValue={options.language}
						formatValue={(language) => language.toUpperCase()}
						onSelect={(language) => launchApp({ language })}
					/>
					<ChoiceGroup
						title="Screen"
						values={PHONE_SIZES}
						selectedValue={options.size}
						formatValue={(size) => size.replace("x", " × ")}
						onSelect={(size) => launchApp({ size })}
					/>
					<ChoiceGroup
						title="Text size"
						values={FONT_SCALES}
						selectedValue={options.fontScale}
						formatValue={(fontScale) => `${fontScale * 100}%`}
						onSelect={(fontScale) => launchApp({ fontScale })}
					/>
				</section>
				<DeviceLogPanel />
			</main>
		</div>
	);
}
