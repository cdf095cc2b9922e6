export interface DeviceCalendar {
  id: string;
  name: string;
}

export interface DeviceCalendarService {
  listCalendars: () => Promise<DeviceCalendar[]>;
}
