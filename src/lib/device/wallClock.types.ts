/** The time that the device's clock shows at `instant`, as `YYYY-MM-DDTHH:mm`. */
export type GetDeviceDateTime = (instant: number) => string;
