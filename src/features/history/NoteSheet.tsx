import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useNoteDraft } from "./hooks/useNoteDraft";

export function NoteSheet({ route }: StaticScreenProps<{ recordId: string }>) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { draft, setDraft, saveDraft, hasSaveFailed } = useNoteDraft(route.params.recordId);

	function submitNote() {
		if (saveDraft()) navigation.goBack();
	}

	return (
		<Sheet title={t("history.note.title")}>
			<TextField
				label={t("history.note.label")}
				placeholder={t("history.note.placeholder")}
				errorMessage={hasSaveFailed ? t("history.note.notSaved") : null}
				value={draft}
				onChangeText={setDraft}
				onSubmitEditing={submitNote}
				submitBehavior="submit"
				enterKeyHint="done"
				multiline
				autoFocus
				style={styles.input}
			/>
			<Button label={t("common.done")} onPress={submitNote} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	input: { minHeight: 88, maxHeight: 160, textAlignVertical: "top" },
});
