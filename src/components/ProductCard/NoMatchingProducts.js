import SearchX from 'lucide-react-native/icons/search-x';
import {EmptyState} from 'common/EmptyState/EmptyState';
import strings from 'localization/en';

/** The empty result of a search. `children` are its actions. */
export function NoMatchingProducts({children}) {
  return (
    <EmptyState
      icon={SearchX}
      title={strings.catalogue.noMatchesTitle}
      message={strings.catalogue.noMatchesMessage}>
      {children}
    </EmptyState>
  );
}
