import type { LucideIcon } from "lucide-react-native";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useLayoutClass } from "@/theme/useLayoutClass";

type PickerRowProps = { icon: LucideIcon; title: string; value: string; onPress: () => void };

/** Shows a setting's current value, and opens its picker. */
export function PickerRow({ icon, title, value, onPress }: PickerRowProps) {
	const { isNarrow } = useLayoutClass();
	return (
		<Row
			aria-label={`${title}, ${value}`}
			leading={<IconTile icon={icon} />}
			title={title}
			subtitle={isNarrow && value}
			detail={!isNarrow && <Text color="textSecondary">{value}</Text>}
			onPress={onPress}
		/>
	);
}
