import ProgressScreen from '../../screens/analysis/ProgressScreen';
import SessionComparisonScreen from '../../screens/analysis/SessionComparisonScreen';
import SessionPickerScreen from '../../screens/analysis/SessionPickerScreen';
import SessionScreen from '../../screens/analysis/SessionScreen';

export const ANALYSIS_ROUTES = [
  { name: 'Session', component: SessionScreen },
  { name: 'SessionPicker', component: SessionPickerScreen },
  { name: 'SessionComparison', component: SessionComparisonScreen },
  { name: 'Progress', component: ProgressScreen },
];
