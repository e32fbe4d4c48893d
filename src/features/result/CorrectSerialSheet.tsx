import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SerialSheet } from "@/components/catalog/SerialSheet";
import { type ResultParams, useResult } from "./hooks/useResult";

export function CorrectSerialSheet({ route }: StaticScreenProps<ResultParams>) {
	const { t } = useTranslation();
	const { record } = useResult(route.params);
	if (!record) throw new Error(`No record to correct for params=${JSON.stringify(route.params)}`);
	return <SerialSheet title={t("result.correctSerial")} origin={{ kind: "correction", record }} />;
}
