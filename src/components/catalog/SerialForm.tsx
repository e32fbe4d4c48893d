import type { TFunction } from "i18next";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { lookupCorrectedSerial } from "@/domain/history/correction";
import { getRecordSerial } from "@/domain/history/retention";
import { lookupTypedSerial } from "@/domain/lookup/lookupTypedSerial";
import { formatSerial, SERIAL_LENGTH, UNREAD_CHARACTER } from "@/domain/serial/serial";
import {
	formatTypedSerial,
	normalizeTypedSerial,
	parseTypedSerial,
	type TypedSerial,
} from "@/domain/serial/typedSerial";
import { useCatalog } from "@/stores/CatalogContext";
import type { LookupOrigin } from "@/stores/lookupStore";
import { useLookupStore } from "@/stores/StoresContext";
import { spacing } from "@/theme/layout";
import { useOpenOutcome } from "./useOpenOutcome";

type SerialFormProps = {
	origin: LookupOrigin;
	/** The form is the main action of its screen: it takes the focus and has the primary button. */
	isPrimary: boolean;
};

/** Validates a typed serial, looks it up and opens the outcome. */
export function SerialForm({ origin, isPrimary }: SerialFormProps) {
	const { t } = useTranslation();
	const catalog = useCatalog();
	const openOutcome = useOpenOutcome();
	const [text, setText] = useSerialDraft(origin);
	const [isErrorVisible, setIsErrorVisible] = useState(false);
	const typedSerial = parseTypedSerial(text);

	function changeText(nextText: string) {
		setText(formatTypedSerial(text, nextText));
		setIsErrorVisible(false);
	}

	function submitSerial() {
		if (typedSerial.kind !== "valid") {
			setIsErrorVisible(true);
			return;
		}
		Keyboard.dismiss();
		const outcome =
			origin.kind === "correction"
				? lookupCorrectedSerial(catalog, typedSerial.serial, origin.record.rawText)
				: lookupTypedSerial(catalog, typedSerial.serial);
		openOutcome(outcome, origin);
	}

	return (
		<View style={styles.form}>
			<TextField
				variant="serialInput"
				label={t(isPrimary ? "catalog.fields.serial" : "catalog.serialForm.typeSerial")}
				counter={`${normalizeTypedSerial(text).length} / ${SERIAL_LENGTH}`}
				errorMessage={isErrorVisible ? getErrorMessage(t, typedSerial) : null}
				placeholder="0 281 …"
				value={text}
				onChangeText={changeText}
				onSubmitEditing={submitSerial}
				submitBehavior="submit"
				inputMode="numeric"
				autoComplete="off"
				autoCorrect={false}
				autoFocus={isPrimary}
			/>
			<Button
				variant={isPrimary ? "primary" : "secondary"}
				icon={Search}
				label={t("catalog.serialForm.lookUp")}
				onPress={submitSerial}
			/>
		</View>
	);
}

/** A correction starts with its record's serial. All other forms share one draft. */
function useSerialDraft(origin: LookupOrigin) {
	const isCorrection = origin.kind === "correction";
	const draftKey = isCorrection ? origin.record.id : "newLookup";
	const initialSerial = isCorrection ? getRecordSerial(origin.record) : null;
	const draft = useLookupStore((state) => state.serialDrafts[draftKey]);
	const setSerialDraft = useLookupStore((state) => state.setSerialDraft);
	const setText = (text: string) => setSerialDraft(draftKey, text);
	return [draft ?? formatSerial(initialSerial ?? ""), setText] as const;
}

function getErrorMessage(t: TFunction, typedSerial: TypedSerial): string | null {
	switch (typedSerial.kind) {
		case "valid":
			return null;
		case "empty":
			return t("catalog.serialForm.empty");
		case "invalidLength":
			return t("catalog.serialForm.invalidLength", { characterCount: typedSerial.characterCount });
		case "invalidCharacter":
			return typedSerial.character === UNREAD_CHARACTER
				? t("catalog.serialForm.unreadCharacter")
				: t("catalog.serialForm.invalidCharacter", { character: typedSerial.character });
	}
}

const styles = StyleSheet.create({
	form: { gap: spacing.md },
});
