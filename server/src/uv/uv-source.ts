export interface UvForecast {
  current: number;
  hourly: { time: string; uv: number }[];
}

export interface UvSource {
  getForecast: (latitude: number, longitude: number, time: Date) => Promise<UvForecast>;
}
