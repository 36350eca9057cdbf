import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { Card } from '../../../components/Card';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CourierPicker } from '../../../components/supervision/CourierPicker';
import { QueryFallback } from '../../../components/supervision/QueryFallback';
import { useTeam } from '../../../hooks/useTeam';
import { RECIPIENT_KINDS, type AlertDraft } from '../../../services/supervision/supervisorDrafts';
import { formatZoneNames } from '../../../services/supervision/teamMembers';
import { useProfile } from '../../../store/sessionHooks';
import { createThemedStyles } from '../../../theme/theme';

type Recipient = AlertDraft['recipient'];

interface RecipientFieldProps {
  value: Recipient;
  onChange: (recipient: Recipient) => void;
  isInvalid: boolean;
}

export function RecipientField({ value, onChange, isInvalid }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const team = useTeam();
  const { zones } = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const couriers = team.data?.filter(({ active }) => active);
  if (!couriers) return <QueryFallback result={team} errorTitle={t('loadFailed')} />;

  const options =
    value.kind === 'courier'
      ? couriers.map((courier) => ({
          value: courier.id,
          label: courier.name,
          description: formatZoneNames(courier, zones),
        }))
      : zones.map(({ id, name }) => ({
          value: id,
          label: name,
          description: t('courierCount', {
            count: couriers.filter(({ zoneIds }) => zoneIds.includes(id)).length,
          }),
        }));
  const selectedOption = options.find((option) => option.value === value.id);
  const prompt = t(`alert.choose.${value.kind}`);
  return (
    <View style={styles.field}>
      <SectionLabel label={t('alert.recipientKind')} />
      <SegmentedControl
        accessibilityLabel={t('alert.recipientKind')}
        options={RECIPIENT_KINDS.map((kind) => ({ value: kind, label: t(`alert.kind.${kind}`) }))}
        value={value.kind}
        onChange={(kind) => onChange(kind === value.kind ? value : { kind, id: '' })}
      />
      <Card
        accessibilityLabel={[prompt, selectedOption?.label].filter(Boolean).join(': ')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.picker}
      >
        <IconCircle icon={value.kind === 'courier' ? 'person-outline' : 'map-outline'} size={40} />
        <View style={styles.text}>
          <Typography weight="semibold" color={selectedOption ? 'text' : 'secondary'}>
            {selectedOption?.label ?? prompt}
          </Typography>
          {selectedOption && (
            <Typography variant="footnote" color="secondary">
              {selectedOption.description}
            </Typography>
          )}
        </View>
        <Icon name="chevron-down" color="secondary" />
      </Card>
      <FieldError message={isInvalid ? t('alert.recipientRequired') : undefined} />
      {value.kind === 'courier' && isPickerOpen && (
        <CourierPicker
          title={prompt}
          couriers={{ ...team, data: couriers }}
          optionRole="radio"
          selectedIds={[value.id]}
          onSelect={({ id }) => {
            setIsPickerOpen(false);
            onChange({ ...value, id });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {value.kind === 'zone' && (
        <ChoiceSheet
          visible={isPickerOpen}
          title={prompt}
          options={options}
          value={value.id}
          onSelect={(id) => onChange({ ...value, id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.xs, marginBottom: spacing.xxs },
  picker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  text: { flex: 1 },
}));
