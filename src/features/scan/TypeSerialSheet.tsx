import { useTranslation } from "react-i18next";
import { SerialSheet } from "@/components/catalog/SerialSheet";

export function TypeSerialSheet() {
	const { t } = useTranslation();
	return <SerialSheet title={t("catalog.serialForm.typeSerial")} origin={{ kind: "keyboard" }} />;
}
