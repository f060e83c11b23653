import { z } from 'zod';

import type { MarkedStatus } from './status';
import type { Student } from './student';
import { formatCount } from './text';

const RULE_VALUE_MESSAGE = 'Enter a whole number from 1 to 999';

export const ruleValueSchema = z.int(RULE_VALUE_MESSAGE).min(1, RULE_VALUE_MESSAGE).max(999, RULE_VALUE_MESSAGE);
export const absenceRulesSchema = z.object({ latesPerAbsence: ruleValueSchema, warningThreshold: ruleValueSchema });

export type AbsenceRules = z.infer<typeof absenceRulesSchema>;
export type StatusTotals = Record<MarkedStatus, number>;
export type RiskFlag = 'none' | 'atRisk' | 'over';

export type Standing = {
  totals: StatusTotals;
  effectiveAbsences: number;
  /** Null when no closed session counts for the student. */
  ratePercent: number | null;
  flag: RiskFlag;
};

export type StudentStanding = Standing & { student: Student };

export const RISK_FLAG_NAMES: Record<RiskFlag, string> = { none: '', atRisk: 'At risk', over: 'Over' };

const getRiskFlag = (effectiveAbsences: number, warningThreshold: number): RiskFlag => {
  if (effectiveAbsences >= warningThreshold) return 'over';
  return effectiveAbsences >= warningThreshold - 1 ? 'atRisk' : 'none';
};

/** `totals` must count the marks of closed sessions only. */
export const computeStanding = (totals: StatusTotals, closedSessionCount: number, rules: AbsenceRules): Standing => {
  const effectiveAbsences = totals.A + Math.floor(totals.L / rules.latesPerAbsence);
  const countedSessionCount = closedSessionCount - totals.E;
  return {
    totals,
    effectiveAbsences,
    ratePercent: countedSessionCount === 0 ? null : ((totals.P + totals.L) * 100) / countedSessionCount,
    flag: getRiskFlag(effectiveAbsences, rules.warningThreshold),
  };
};

export const formatRate = ({ ratePercent }: Standing): string =>
  ratePercent === null ? '—' : `${Math.round(ratePercent)}%`;

export const formatAbsenceRules = ({ latesPerAbsence, warningThreshold }: AbsenceRules): string =>
  `${formatCount(latesPerAbsence, 'late')} = 1 absence · threshold ${warningThreshold}`;
