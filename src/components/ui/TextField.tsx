import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { View } from "react-native";
import { radii, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";
import { useAnnouncement } from "./useAnnouncement";

type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
	label: string;
	/** Right-aligned beside the label, such as "5 / 10". */
	counter?: string;
	errorMessage?: string | null;
};

export function TextField({
	label,
	counter,
	errorMessage = null,
	style,
	...inputProps
}: TextFieldProps) {
	const styles = useThemedStyles(themedStyles);
	const [isFocused, setIsFocused] = useState(false);
	useAnnouncement(errorMessage);
	return (
		<View>
			<SectionLabel title={label} detail={counter} />
			<TextInput
				aria-label={label}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={[
					styles.input,
					isFocused && styles.focused,
					errorMessage !== null && styles.invalid,
					style,
				]}
				{...inputProps}
			/>
			{errorMessage !== null && (
				<View accessible role="alert" style={styles.error}>
					<Icon icon={CircleAlert} size={17} color="errorText" />
					<Text variant="secondary" color="errorText" style={styles.errorMessage}>
						{errorMessage}
					</Text>
				</View>
			)}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	input: {
		minHeight: 60,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.md,
		borderWidth: 1,
		borderColor: colors.border,
		borderRadius: radii.control,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.primaryText },
	invalid: { borderColor: colors.errorText },
	error: { flexDirection: "row", gap: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
	errorMessage: { flex: 1 },
}));
