import { format } from "node:util";
import { ScrollView, View } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// Jest has no layout engine. These are the sizes on a 390x844 phone.
const LAYOUTS_BY_TEST_ID = {
	"camera-area": { x: 0, y: 0, width: 390, height: 755 },
	"guide-box": { x: 28, y: 200, width: 334, height: 220 },
};

View.prototype.componentDidMount = function reportLayout() {
	const layout = LAYOUTS_BY_TEST_ID[this.props.testID];
	if (layout) this.props.onLayout({ nativeEvent: { layout } });
};

// LegendList measures its viewport and its rows. The preset's `measure` never calls back.
ScrollView.prototype.measure = (callback) => callback(0, 0, 390, 700);
View.prototype.measure = (callback) => callback(0, 0, 390, 56);
// The bottom sheet warns unless `findNodeHandle` finds a tag on its scroll view.
ScrollView.prototype._nativeTag = 1;

let consoleMessages: string[] = [];

// A test that expects a message replaces the implementation:
// jest.spyOn(console, "error").mockImplementation(() => {}).
beforeEach(() => {
	consoleMessages = [];
	for (const method of ["error", "warn"] as const) {
		jest.spyOn(console, method).mockImplementation((...values) => {
			consoleMessages.push(`console.${method}: ${format(...values)}`);
		});
	}
});

afterEach(() => {
	if (consoleMessages.length > 0) throw new Error(consoleMessages.join("\n\n"));
});
