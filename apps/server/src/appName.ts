export const APP_NAME = 'Gout Food Tracker';
