import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SerialSheet } from "@/components/catalog/SerialSheet";
import { type ResultParams, useResult } from "./hooks/useResult";

export function CorrectSerialSheet({ route }: StaticScreenProps<ResultParams>) {
	const { t } = useTranslation();
	const { serial, record } = useResult(route.params);
	return (
		<SerialSheet
			title={t("result.correctSerial")}
			origin={record ? { kind: "correction", record } : { kind: "keyboard" }}
			initialSerial={serial ?? undefined}
		/>
	);
}
