// The charts import victory-native file by file: its index would bring some thirty chart types along.
export { MonthBars } from './MonthBars';
export { TrendChart } from './TrendChart';
