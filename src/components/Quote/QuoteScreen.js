import {useState} from 'react';
import {ScrollView} from 'react-native';
import {PanelLayout} from 'common/Panel/PanelLayout';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization/en';
import {styles as pageStyles} from '../Parts/styles';
import {ProjectShell} from '../ProjectShell/ProjectShell';
import {CustomerQuote} from './CustomerQuote';
import {OrderList} from './OrderList';
import {QuoteSummary} from './QuoteSummary';
import {styles} from './styles';

const TABS = [
  {value: 'quote', label: strings.quote.customerQuote},
  {value: 'orders', label: strings.quote.orderList},
];

function QuoteContent({projectId}) {
  const {isPhone} = useLayout();
  const [tab, setTab] = useState('quote');
  const Tab = tab === 'quote' ? CustomerQuote : OrderList;

  return (
    <PanelLayout
      panel={<QuoteSummary projectId={projectId} />}
      sheetHeight={isPhone ? '36%' : '45%'}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          pageStyles.page,
          isPhone && pageStyles.phonePage,
        ]}>
        <SegmentedControl
          options={TABS}
          value={tab}
          onChange={setTab}
          style={!isPhone && styles.tabs}
        />
        <Tab projectId={projectId} />
      </ScrollView>
    </PanelLayout>
  );
}

export function QuoteScreen({route}) {
  const {projectId} = route.params;
  return (
    <ProjectShell projectId={projectId}>
      <QuoteContent projectId={projectId} />
    </ProjectShell>
  );
}
