import Database from "lucide-react-native/icons/database";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

type DatabaseUnavailableScreenProps = { isRetrying: boolean; onRetry: () => void };

export function DatabaseUnavailableScreen({ isRetrying, onRetry }: DatabaseUnavailableScreenProps) {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				icon={Database}
				title={t("errors.database.title")}
				description={t("errors.database.description")}
			>
				<Button
					label={t(isRetrying ? "errors.database.loading" : "common.tryAgain")}
					onPress={onRetry}
				/>
			</EmptyState>
		</Screen>
	);
}
