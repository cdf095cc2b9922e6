import { compareAsc } from "date-fns/compareAsc";

import type { QuestionKind, QuestionResponse } from "~/api/generated";
import { parseApiDate, type EventTimes } from "./event-times";

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;
const QUESTION_TEXTS: Record<Exclude<QuestionKind, "meridiem">, string> = {
  date_order: "which date is meant?",
  week: "which week?",
  weekday_mismatch: "the weekday and date don’t match",
  year: "which year?",
};

interface AnswerOption {
  answer: "current" | "alternative";
  start: Date;
}

/** Returns both readings of the draft's start, the earlier one first. */
export function listAnswerOptions(
  span: EventTimes,
  { alternative }: QuestionResponse,
): AnswerOption[] {
  const options: AnswerOption[] = [
    { answer: "current", start: parseApiDate(span.start) },
    { answer: "alternative", start: parseApiDate(alternative.start) },
  ];
  return options.sort((first, second) => compareAsc(first.start, second.start));
}

export function getDayPeriod(time: Date): "morning" | "afternoon" | "evening" {
  if (time.getHours() < AFTERNOON_START_HOUR) return "morning";
  return time.getHours() < EVENING_START_HOUR ? "afternoon" : "evening";
}

export function getQuestionText(span: EventTimes, question: QuestionResponse): string {
  if (question.kind !== "meridiem") return QUESTION_TEXTS[question.kind];
  const periods = listAnswerOptions(span, question).map(({ start }) => getDayPeriod(start));
  return `${periods.join(" or ")}?`;
}
