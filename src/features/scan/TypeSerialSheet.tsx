import { useTranslation } from "react-i18next";
import { SerialForm } from "@/components/catalog/SerialForm";
import { Sheet } from "@/components/ui/Sheet";

export function TypeSerialSheet() {
	const { t } = useTranslation();
	return (
		<Sheet
			title={t("catalog.serialForm.typeSerial")}
			description={t("catalog.serialForm.description")}
		>
			<SerialForm origin={{ kind: "keyboard" }} isPrimary />
		</Sheet>
	);
}
