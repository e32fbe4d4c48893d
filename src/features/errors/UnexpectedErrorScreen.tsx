import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/services/ServicesContext";

type UnexpectedErrorScreenProps = { errorMessage: string; onRestart: () => void };

export function UnexpectedErrorScreen({ errorMessage, onRestart }: UnexpectedErrorScreenProps) {
	const { t } = useTranslation();
	const { hideSplashScreen } = useServices();
	// An error during start-up would otherwise stay behind the splash screen.
	useEffect(() => hideSplashScreen(), [hideSplashScreen]);
	return (
		<Screen>
			<EmptyState
				icon={TriangleAlert}
				title={t("errors.unexpected.title")}
				description={t("errors.unexpected.description")}
			>
				<Button label={t("errors.unexpected.restart")} onPress={onRestart} />
				<Card variant="inset">
					<Text selectable variant="monoSmall" color="textSecondary">
						{errorMessage}
					</Text>
				</Card>
			</EmptyState>
		</Screen>
	);
}
