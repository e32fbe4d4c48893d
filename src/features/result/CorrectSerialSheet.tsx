import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SerialForm } from "@/components/catalog/SerialForm";
import { Sheet } from "@/components/ui/Sheet";
import { type ResultParams, useResult } from "./hooks/useResult";

export function CorrectSerialSheet({ route }: StaticScreenProps<ResultParams>) {
	const { t } = useTranslation();
	const { serial, record } = useResult(route.params);
	return (
		<Sheet
			title={t("result.correctSerial")}
			description={t(record ? "result.correctSerialDescription" : "catalog.serialForm.description")}
		>
			<SerialForm
				origin={record ? { kind: "correction", record } : { kind: "keyboard" }}
				initialSerial={serial ?? undefined}
				isPrimary
			/>
		</Sheet>
	);
}
