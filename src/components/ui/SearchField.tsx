import { useFocusEffect } from "@react-navigation/native";
import debounce from "lodash.debounce";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { radii, sizes, spacing } from "@/theme/layout";
import { createThemedStyles, useThemedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

export const SEARCH_DEBOUNCE_MS = 120;

type SearchFieldProps = {
	/** Also the accessible name. */
	placeholder: string;
	initialQuery?: string;
	/** Debounced while typing. Its identity must be stable, as that of a state setter is. */
	onQueryChange: (query: string) => void;
};

/** Holds the typed text itself, so that a keystroke re-renders only the field. */
export function SearchField({ placeholder, initialQuery = "", onQueryChange }: SearchFieldProps) {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [text, setText] = useState(initialQuery);
	const [isFocused, setIsFocused] = useState(false);
	const reportQuery = useMemo(() => debounce(onQueryChange, SEARCH_DEBOUNCE_MS), [onQueryChange]);
	useEffect(() => reportQuery.cancel, [reportQuery]);
	useFocusEffect(dismissKeyboardOnBlur);

	function changeText(nextText: string) {
		setText(nextText);
		reportQuery(nextText);
	}

	function clearText() {
		changeText("");
		reportQuery.flush();
	}

	return (
		<View style={[styles.field, isFocused && styles.focused]}>
			<Icon icon={Search} size={18} color="textSecondary" />
			<TextInput
				variant="searchInput"
				role="searchbox"
				aria-label={placeholder}
				placeholder={placeholder}
				value={text}
				onChangeText={changeText}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				style={styles.input}
			/>
			{text !== "" && (
				<IconButton variant="plain" icon={X} label={t("common.clearSearch")} onPress={clearText} />
			)}
		</View>
	);
}

/** A tap on a row keeps the keyboard open, where it would cover the next screen. */
function dismissKeyboardOnBlur() {
	return () => Keyboard.dismiss();
}

const themedStyles = createThemedStyles(({ colors }) => ({
	field: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: spacing.lg,
		borderWidth: 1,
		borderColor: colors.border,
		borderRadius: radii.full,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.primaryText },
	input: { flex: 1, minHeight: sizes.iconButton, paddingHorizontal: spacing.sm },
}));
