import type { PlannedAlert } from './alerts';
import { formatSettingChange } from './forecast';
import { calculateJetting } from './jetting';
import type { Kart } from './kart';
import { formatFixed, joinUnit } from './numberFormat';
import { calculateChangePct } from './rounding';
import { formatClockTime } from './time';

export function formatAlertText(
  alert: PlannedAlert,
  kart: Kart,
  fittedMainJet: number | null,
): { title: string; body: string } {
  const setting = calculateJetting(kart.parameters, alert.toDensity);
  const settingText = formatSettingChange(setting, calculateJetting(kart.parameters, alert.fromDensity));
  const deadline = alert.changeAtMs > alert.fireAtMs ? `by ${formatClockTime(alert.changeAtMs)}` : 'now';

  const changePct = calculateChangePct(alert.fromDensity, alert.toDensity);
  const amount = Math.abs(changePct) < 0.05 ? 'less than 0.1' : formatFixed(Math.abs(changePct), 1);
  const sentence = `Air density has ${changePct < 0 ? 'dropped' : 'risen'} by ${joinUnit(amount, '%')} since your last calculation`;
  const mayRunLean = fittedMainJet !== null && setting.mainJet > fittedMainJet;

  return {
    title: `${kart.profile.name}: main jet ${settingText} ${deadline}`,
    body: mayRunLean ? `${sentence}. Your ${fittedMainJet} may run lean.` : sentence,
  };
}
