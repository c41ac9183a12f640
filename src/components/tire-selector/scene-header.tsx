import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_THEMES, type SceneSky } from '@/components/drawings/scene-themes';
import { TrackScene } from '@/components/drawings/track-scene';
import { LineGlyph } from '@/components/ui/line-glyph';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DRAWING_COLORS, SPACING } from '@/constants/theme';
import { formatCalendarDate } from '@/domain/tracks/local-time';
import { isRidingTime } from '@/domain/weather/riding-hours';
import { getSky, SKY_LABELS } from '@/domain/weather/sky';
import type { RidingSelection } from '@/hooks/use-riding-conditions';

const CHEVRON_PATH = 'M5 9l7 7 7-7';
const MAX_LARGE_TITLE_LENGTH = 20;
/** How far the scene's empty top, and the day button's target, overlap each other. */
const SCENE_OVERLAP = 48;
/** Covers what an iOS scroll view reveals above its content when it bounces. */
const OVERSCROLL_HEIGHT = 1000;

/** Without a forecast, or at night, an absence of sun is no evidence of clouds. */
export function getSceneSky({ weather, forecastWeather }: RidingSelection): SceneSky {
  const sky = getSky(weather);
  const isCloudKnown = forecastWeather !== null && isRidingTime(weather.minuteOfDay);
  return sky === 'overcast' && !isCloudKnown ? 'unknown' : sky;
}

interface SceneHeaderProps {
  selection: RidingSelection;
  onChooseTrack: () => void;
  onChooseDay: () => void;
}

export function SceneHeader({
  selection,
  onChooseTrack,
  onChooseDay,
}: Readonly<SceneHeaderProps>): ReactNode {
  const { bike, track, date, now } = selection;
  const sky = getSceneSky(selection);
  const { skyColor, isDark } = SCENE_THEMES[sky];
  const color = isDark ? DRAWING_COLORS.paper : DRAWING_COLORS.ink;
  const day =
    date === now.date ? formatCalendarDate(date, "'Today', MMM d") : formatCalendarDate(date);
  const title = track?.name ?? 'Choose a track';
  const subtitle = sky === 'unknown' ? day : `${day} · ${SKY_LABELS[sky].toLowerCase()}`;
  return (
    <View style={{ backgroundColor: skyColor }}>
      <View style={[styles.overscroll, { backgroundColor: skyColor }]} />
      <View style={styles.buttons}>
        <Touchable
          aria-label={track && `${track.name}, change track`}
          onPress={onChooseTrack}
          style={styles.button}
        >
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
            style={{ color }}
          >
            {title}
          </Text>
          <Chevron size={22} color={color} />
        </Touchable>
        <Touchable
          aria-label={`${subtitle}, change day`}
          onPress={onChooseDay}
          style={[styles.button, styles.dayButton]}
        >
          <Text variant="bodyBold" style={{ color }}>
            {subtitle}
          </Text>
          <Chevron size={16} color={color} />
        </Touchable>
      </View>
      <TrackScene sky={sky} bikeColor={bike?.color ?? 'red'} />
    </View>
  );
}

function Chevron({ size, color }: Readonly<{ size: number; color: string }>): ReactNode {
  return (
    <View aria-hidden>
      <LineGlyph path={CHEVRON_PATH} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  buttons: {
    zIndex: 1,
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    marginBottom: -SCENE_OVERLAP,
  },
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Large text wraps before it reaches the sun. */
  dayButton: { maxWidth: '78%', paddingBottom: SPACING.xl },
});
