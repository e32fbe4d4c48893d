import type { en } from "../en";
import { catalog } from "./catalog";
import { common } from "./common";
import { errors } from "./errors";
import { history } from "./history";
import { library } from "./library";
import { result } from "./result";
import { scan } from "./scan";
import { settings } from "./settings";
import { suggestions } from "./suggestions";

export const de: typeof en = {
	catalog,
	common,
	errors,
	history,
	library,
	result,
	scan,
	settings,
	suggestions,
};
