import type { ReactElement } from "react";
import { App } from "@/App";
import { type LaunchOptions, PHONES } from "../launchOptions";
import type { Scenarios } from "../scenarios/types";
import { createBrowserServices } from "./createBrowserServices";
import { SystemBars } from "./SystemBars";
import { simulatePhone } from "./simulatePhone";

/** Returns the app alone, filling the window. */
export function createAppPage(options: LaunchOptions, scenarios: Scenarios): ReactElement {
	simulatePhone(options);
	return (
		<>
			<App services={createBrowserServices(scenarios, options.language)} />
			<SystemBars phone={PHONES[options.size]} />
		</>
	);
}
