import type {
  BalancePoint,
  CategorySpending,
  IncomeEvent,
  PeriodSummary,
  RangeQuery,
  SetAsideState,
  TimelineEntry,
} from "../forecast";
import type { Cents, CurrencySymbol, IsoDate, LeavePeriod, ReportSection } from "../model";

export interface ReportOptions extends RangeQuery {
  /** Defaults to every section. */
  sections?: readonly ReportSection[];
  currencySymbol?: CurrencySymbol;
  /** Tells a reader with no account whose report this is. */
  authorEmail?: string | null;
}

/** The part of one pay cycle that lies in the report's range. */
export interface ReportCycle extends PeriodSummary {
  isPartial: boolean;
  dayCount: number;
  wholeCycleDayCount: number;
}

export interface ReportCategory extends Omit<CategorySpending, "cap"> {
  /** The cap for the whole range, in which a part cycle counts by its days. */
  rangeCap: CategorySpending["cap"];
}

/** The occurrences of one bill at one share. */
export interface ReportBill {
  name: string;
  category: string;
  paymentCount: number;
  fullAmount: Cents;
  sharePercent: number;
  shareAmount: Cents;
}

export interface ReportSummary extends PeriodSummary {
  today: IsoDate;
  /** Null when the user has never entered a balance. */
  firstBalanceDate: IsoDate | null;
  isClosingForecast: boolean;
  cycles: ReportCycle[];
  categories: ReportCategory[];
}

export interface Report extends ReportSummary, Required<ReportOptions> {
  budgetName: string;
  days: BalancePoint[];
  pays: IncomeEvent[];
  leavePeriods: LeavePeriod[];
  billTotals: ReportBill[];
  /** As they stand on `today`. */
  setAsides: SetAsideState[];
  timeline: TimelineEntry[];
}
