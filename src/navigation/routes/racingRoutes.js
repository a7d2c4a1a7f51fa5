import ChecklistScreen from '../../screens/racing/ChecklistScreen';
import ChecklistTemplateScreen from '../../screens/racing/ChecklistTemplateScreen';
import ChecklistTemplatesScreen from '../../screens/racing/ChecklistTemplatesScreen';
import RaceEventScreen from '../../screens/racing/RaceEventScreen';
import TimerScreen from '../../screens/racing/TimerScreen';

// A thumb that slides on the lap button must not close the timer.
const TIMER_OPTIONS = { gestureEnabled: false, animation: 'slide_from_bottom' };

export const RACING_ROUTES = [
  { name: 'RaceEvent', component: RaceEventScreen },
  { name: 'Checklist', component: ChecklistScreen },
  { name: 'ChecklistTemplates', component: ChecklistTemplatesScreen },
  { name: 'ChecklistTemplate', component: ChecklistTemplateScreen },
  { name: 'Timer', component: TimerScreen, options: TIMER_OPTIONS },
];
