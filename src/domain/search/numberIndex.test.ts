import { buildNumberIndex, scoreFragment, scoreSerialFragment } from "./numberIndex";
import { SERIAL_SCORES } from "./scores";

const SERIALS = ["0261200281", "0261S04390", "0281010261", "0281012345", "0281012346"];
const index = buildNumberIndex(SERIALS.map((serial) => [serial]));

function collectScores(scoreFunction, fragment) {
	const scores = new Uint16Array(SERIALS.length);
	const hasMatch = scoreFunction(index, fragment, SERIAL_SCORES, scores) > 0;
	return { hasMatch, scores };
}

it.each(["026", "0261", "0261S", "0281", "028101234", "0281012345", "02810123456", "234", "999"])(
	"scores the serial fragment %s as a plain scan does",
	(fragment) => {
		expect(collectScores(scoreSerialFragment, fragment)).toEqual(
			collectScores(scoreFragment, fragment),
		);
	},
);
