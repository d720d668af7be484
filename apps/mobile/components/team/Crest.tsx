import { monogramOf } from "@coach/domain/monogram";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { fonts, kitColors } from "@/constants/theme";
import { useMediaSource } from "@/hooks/useMediaSource";
import { useTheme } from "@/hooks/useTheme";
import { inkOn } from "@/lib/inkOn";

interface CrestProps {
  /** A team or an opponent. */
  club: { name: string; shortName?: string; crestUri?: string; primaryColor?: string; secondaryColor?: string };
  size?: number;
}

/** A club's crest, or a shield with its initials. Decoration beside its name. */
export function Crest({ club, size = 48 }: CrestProps): ReactElement {
  const { colors } = useTheme();
  const source = useMediaSource(club.crestUri);
  if (source)
    return <Image source={source} accessibilityLabel="" contentFit="contain" style={{ width: size, height: size }} />;
  const fill = club.primaryColor ?? kitColors.black;
  const monogram = monogramOf(club);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M50 3 90 13V52C90 74 73 88 50 97 27 88 10 74 10 52V13Z"
          fill={fill}
          stroke={club.secondaryColor ?? colors.secondary}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <SvgText
          x={50}
          y={56}
          fontSize={monogram.length > 3 ? 22 : 28}
          fontFamily={fonts.bold}
          textAnchor="middle"
          fill={inkOn(fill)}
        >
          {monogram}
        </SvgText>
        <Path d="m37 68 13 8 13-8" fill="none" stroke={inkOn(fill)} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
