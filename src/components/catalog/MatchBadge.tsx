import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import type { MatchKind } from "@/domain/history/types";
import type { Tone } from "@/theme/colors";

const MATCH_TONES: Record<MatchKind, Tone> = {
	exact: "success",
	suggested: "primary",
	family: "warning",
	manual: "neutral",
	none: "error",
};

type MatchBadgeProps = {
	matchKind: MatchKind;
	/** The catalog no longer has the match, so the badge loses its color. */
	isOutdated?: boolean;
};

export function MatchBadge({ matchKind, isOutdated = false }: MatchBadgeProps) {
	const { t } = useTranslation();
	return (
		<Badge
			label={t(`catalog.matchKinds.${matchKind}`)}
			tone={isOutdated ? "neutral" : MATCH_TONES[matchKind]}
			icon={matchKind === "exact" && !isOutdated ? Check : undefined}
		/>
	);
}
