import { Fragment } from "react";
import { Text as NativeText } from "react-native";
import { Text, type TextProps } from "@/components/ui/Text";
import { formatSerial, type Serial } from "@/domain/serial/serial";
import { fontFamilies } from "@/theme/typography";

/** For the spaces between groups: a monospace space is as wide as a digit. */
export const serialSpaceStyle = { fontFamily: fontFamilies.regular, letterSpacing: 1.5 };

/** Separates the characters, so that a screen reader speaks digits instead of numbers. */
export function spellSerial(serial: Serial): string {
	return [...serial].join(" ");
}

/** A serial grouped as printed. */
export function SerialText({
	serial,
	variant = "serial",
	...props
}: TextProps & { serial: Serial }) {
	return (
		<Text variant={variant} aria-label={spellSerial(serial)} {...props}>
			{formatSerial(serial)
				.split(" ")
				.map((group, index) => (
					// biome-ignore lint/suspicious/noArrayIndexKey: the index identifies a group.
					<Fragment key={index}>
						{index > 0 && <NativeText style={serialSpaceStyle}> </NativeText>}
						{group}
					</Fragment>
				))}
		</Text>
	);
}
