export interface Clock {
  getCurrentDate(): Date;
}

export const systemClock: Clock = { getCurrentDate: () => new Date() };
