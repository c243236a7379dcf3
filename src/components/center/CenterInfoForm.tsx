import { MAX_ADDRESS_LENGTH, type CenterInfo } from '../../../domain/center/centerInfo';
import { useCenterInfoForm } from '../../hooks/center/useCenterInfoForm';
import { useLocalization } from '../../hooks/useLocalization';
import { Card, FormField, Section } from '../ui';
import { ContentFormPage } from './ContentFormPage';
import { LocalizedTextFields } from './LocalizedTextFields';
import { MapFrame } from './MapFrame';

export function CenterInfoForm({ info }: { info: CenterInfo | null }) {
  const { t } = useLocalization();
  const { control, validators, position, ...form } = useCenterInfoForm(info);
  return (
    <ContentFormPage title={t('center.contacts')} form={form}>
      <Card>
        <FormField
          control={control}
          name="name"
          validate={validators.name}
          label={t('center.name')}
          icon="home-heart"
        />
        <FormField
          control={control}
          name="phone"
          validate={validators.phone}
          label={t('auth.phone')}
          icon="phone-outline"
          keyboardType="phone-pad"
        />
        <FormField
          control={control}
          name="website"
          validate={validators.website}
          label={t('center.website')}
          icon="web"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <LocalizedTextFields
        control={control}
        name="addressText"
        label={t('center.address')}
        icon="map-marker-outline"
        maxLength={MAX_ADDRESS_LENGTH}
        isMultiline
        isRequired
      />
      <Section title={t('center.mapPin')}>
        <Card>
          <FormField
            control={control}
            name="coordinates"
            validate={validators.coordinates}
            label={t('center.coordinates')}
            hint={t('center.coordinatesHint')}
            icon="crosshairs-gps"
            autoCorrect={false}
          />
          {position && <MapFrame position={position} />}
        </Card>
      </Section>
    </ContentFormPage>
  );
}
