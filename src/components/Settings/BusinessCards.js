import {FieldRow} from 'common/Field/FieldRow';
import {NUMBER_RANGES} from 'domain/fieldLimits';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {NumberSetting, SelectSetting, TextSetting} from './SettingFields';
import {SettingsCard} from './SettingsCard';

const PERCENTAGE_RULES = {
  ...NUMBER_RANGES.percentage,
  maxDecimals: 2,
  unit: '%',
};

/** Side by side on a tablet, stacked on a phone. */
function TabletFieldRow({children}) {
  return useLayout().isPhone ? children : <FieldRow>{children}</FieldRow>;
}

export function CompanyCard() {
  const texts = strings.settings.company;
  return (
    <SettingsCard title={texts.title} description={texts.description}>
      <TextSetting
        name="companyName"
        label={texts.name}
        autoCapitalize="words"
      />
      <TabletFieldRow>
        <TextSetting name="companyAddress" label={texts.address} multiline />
        <TextSetting
          name="companyContact"
          label={texts.contact}
          multiline
          autoCorrect={false}
        />
      </TabletFieldRow>
    </SettingsCard>
  );
}

export function QuoteDefaultsCard() {
  const texts = strings.settings.quotes;
  return (
    <SettingsCard title={texts.title} description={texts.description}>
      <TabletFieldRow>
        <NumberSetting
          name="defaultTaxRate"
          label={texts.taxRate}
          {...PERCENTAGE_RULES}
        />
        <NumberSetting
          name="defaultWastePct"
          label={texts.waste}
          {...PERCENTAGE_RULES}
        />
        <NumberSetting
          name="quoteValidityDays"
          label={texts.validity}
          unit={texts.days}
          {...NUMBER_RANGES.quoteValidityDays}
        />
      </TabletFieldRow>
      <TabletFieldRow>
        <SelectSetting
          name="currency"
          label={texts.currency}
          hint={texts.currencyHint}
          labelsByValue={strings.settings.currencies}
        />
        <SelectSetting
          name="units"
          label={texts.units}
          labelsByValue={strings.settings.units}
        />
      </TabletFieldRow>
      <TextSetting
        name="quoteTerms"
        label={texts.terms}
        placeholder={texts.termsPlaceholder}
        multiline
      />
    </SettingsCard>
  );
}
