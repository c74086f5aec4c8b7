import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PLACE_GENRES, type PlaceGenre} from '../../domain/places/place';
import {AppText} from '../../shared/components/AppText';
import {Grid} from '../../shared/components/Grid';
import {Touchable} from '../../shared/components/Touchable';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Palette} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {PLACE_ICONS} from './placeIcons';

interface GenreGridProps {
  selectedGenre: PlaceGenre;
  onSelect: (genre: PlaceGenre) => void;
}

export function GenreGrid({selectedGenre, onSelect}: GenreGridProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const isCompact = useCompactLayout();
  return (
    <View role="radiogroup">
      <Grid columnCount={3} gap={SPACING.sm}>
        {PLACE_GENRES.map(genre => {
          const Icon = PLACE_ICONS[genre];
          const label = t(`navigate.genre.${genre}`);
          const isSelected = genre === selectedGenre;
          return (
            <Touchable
              key={genre}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(genre)}
              style={[styles.tile, isCompact && styles.row, isSelected && styles.selectedTile]}>
              <Icon color={palette.primary.text} size={24} />
              <AppText variant="captionStrong" tone={isSelected ? 'primary' : undefined} isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      columnGap: SPACING.md,
      rowGap: 2,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    row: {flexDirection: 'row', justifyContent: 'flex-start', paddingHorizontal: SPACING.lg},
    selectedTile: {borderColor: palette.primary.fill, backgroundColor: palette.primary.tint},
  });
