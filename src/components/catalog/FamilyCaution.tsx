import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "@/components/ui/Notice";
import type { EcuFamily } from "@/domain/catalog/types";
import { spacing } from "@/theme/layout";

export function FamilyCaution({ family }: { family: EcuFamily }) {
	const { t } = useTranslation();
	if (family.caution === null) return null;
	return (
		<Notice
			icon={ShieldAlert}
			tone="warning"
			message={t(`catalog.cautions.${family.caution}`)}
			style={styles.notice}
		/>
	);
}

const styles = StyleSheet.create({
	notice: { marginTop: spacing.md },
});
