import { wall } from "@peer-rental/core/time";

export const monthRows = <Figures extends { month: string }>(months: Figures[]) =>
  months.map((figures) => ({ key: figures.month, name: wall(figures.month).format("MMMM"), figures }));
