import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createAppPage } from "./app/createAppPage";
import { APP_PATH, parseLaunchOptions } from "./launchOptions";
import { PickerPage } from "./picker/PickerPage";
import { selectScenarios } from "./scenarios/selectScenarios";

function createPage(): ReactElement {
	try {
		const options = parseLaunchOptions(Object.fromEntries(new URLSearchParams(location.search)));
		const scenarios = selectScenarios(options.scenario);
		if (location.pathname === APP_PATH) return createAppPage(options, scenarios);
		return <PickerPage initialOptions={options} />;
	} catch (error) {
		// An invalid URL parameter would otherwise leave the page blank.
		console.error(error);
		return <p style={{ margin: 24 }}>{String(error)}</p>;
	}
}

const page = createPage();

registerRootComponent(() => page);
