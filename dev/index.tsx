import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { createAppPage } from "./app/createAppPage";
import { APP_PATH, parseLaunchOptions } from "./launchOptions";
import { PickerPage } from "./picker/PickerPage";
import { selectScenarios } from "./scenarios/selectScenarios";

function createPage(): ReactElement {
	const options = parseLaunchOptions(Object.fromEntries(new URLSearchParams(location.search)));
	const scenarios = selectScenarios(options.scenario);
	if (location.pathname === APP_PATH) return createAppPage(options, scenarios);
	return <PickerPage initialOptions={options} />;
}

const page = createPage();

registerRootComponent(() => page);
