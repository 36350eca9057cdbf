import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldError } from '../../../components/FieldError';
import { TextField } from '../../../components/TextField';
import {
  filterStopsByRange,
  type RouteStop,
  type StopRange,
} from '../../../services/supervision/orderMoves';
import { createThemedStyles } from '../../../theme/theme';

const FIELD_NAMES = ['first', 'last'] as const;

const stopNumberSchema = z.string().trim().regex(/^\d+$/).transform(Number);
const rangeFormSchema = z.object({ first: stopNumberSchema, last: stopNumberSchema });

interface StopRangeDialogProps {
  stops: RouteStop[];
  /** The range of all of `stops`. */
  fullRange: StopRange;
  onSelect: (stops: RouteStop[]) => void;
  onCancel: () => void;
}

export function StopRangeDialog({
  stops,
  fullRange,
  onSelect,
  onCancel,
}: StopRangeDialogProps): ReactElement {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(rangeFormSchema),
    defaultValues: { first: String(fullRange.first), last: String(fullRange.last) },
  });
  const submitRange = handleSubmit((range) => {
    const selectedStops = filterStopsByRange(stops, range);
    if (selectedStops.length > 0) onSelect(selectedStops);
    else setError('root', { message: t('move.range.empty', range) });
  });
  return (
    <ConfirmDialog
      visible
      title={t('move.range.title')}
      message={t('move.range.message', { ...fullRange })}
      confirmLabel={t('move.range.select')}
      onConfirm={() => void submitRange()}
      onCancel={onCancel}
    >
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.field}>
            <Controller
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  selectTextOnFocus
                  inputMode="numeric"
                  maxLength={10}
                  label={t(`move.range.${name}`)}
                  value={field.value}
                  onChangeText={field.onChange}
                  error={fieldState.invalid ? t('move.range.invalid') : undefined}
                />
              )}
            />
          </View>
        ))}
      </View>
      <FieldError message={formState.errors.root?.message} />
    </ConfirmDialog>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
}));
