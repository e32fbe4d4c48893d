type ChoiceGroupProps<Value> = {
	title: string;
	values: readonly Value[];
	selectedValue: Value;
	formatValue: (value: Value) => string;
	onSelect: (value: Value) => void;
};

export function ChoiceGroup<Value>({
	title,
	values,
	selectedValue,
	formatValue,
	onSelect,
}: ChoiceGroupProps<Value>) {
	return (
		<fieldset>
			<legend>{title}</legend>
			<div>
				{values.map((value) => (
					<button
						key={formatValue(value)}
						type="button"
						aria-pressed={value === selectedValue}
						onClick={() => onSelect(value)}
					>
						{formatValue(value)}
					</button>
				))}
			</div>
		</fieldset>
	);
}
