import { useState } from "react";

/** State that starts at `defaultValue`, and returns to it whenever `defaultValue` changes. */
export function useOverride<Value>(defaultValue: Value) {
	const [value, setValue] = useState(defaultValue);
	const [previousDefaultValue, setPreviousDefaultValue] = useState(defaultValue);
	if (defaultValue !== previousDefaultValue) {
		setPreviousDefaultValue(defaultValue);
		setValue(defaultValue);
	}
	return [value, setValue] as const;
}
