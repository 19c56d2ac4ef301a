import { addDays, toDayRange } from "../calendar";
import type { IsoDate } from "../model";
import { getHorizonDate } from "./balances";
import { groupBy } from "./groupBy";
import type { Ledger } from "./ledger";
import { collectPays, splitSearchRange } from "./occurrences";
import type { IncomeEvent } from "./types";

const ASSUMED_PAY_INTERVAL_DAYS = 30;

interface Payday {
  date: IsoDate;
  /** Empty when the payday is assumed. */
  pays: IncomeEvent[];
}

/** Returns the first two dates after today with recurring pay above $0. */
export function getNextTwoPaydays(ledger: Ledger): [Payday, Payday] {
  const { today } = ledger;
  const searchRange = toDayRange({ startDate: addDays(today, 1), endDate: getHorizonDate(today) });
  const paydays: Payday[] = [];
  for (const range of splitSearchRange(searchRange)) {
    const pays = collectPays(ledger, range).filter(
      (pay) => pay.frequency !== "once" && pay.amount > 0,
    );
    const paysByDate = groupBy(pays, (pay) => pay.date);
    for (const date of [...paysByDate.keys()].sort()) {
      paydays.push({ date, pays: paysByDate.get(date) ?? [] });
    }
    if (paydays.length >= 2) {
      break;
    }
  }
  const nextPayday = paydays[0] ?? assumePaydayAfter(today);
  return [nextPayday, paydays[1] ?? assumePaydayAfter(nextPayday.date)];
}

function assumePaydayAfter(date: IsoDate): Payday {
  return { date: addDays(date, ASSUMED_PAY_INTERVAL_DAYS), pays: [] };
}
