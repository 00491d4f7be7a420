const named = (options) => new Intl.DateTimeFormat('en-GB', options).format;

/** "January 2027" */
export const formatMonth = named({ month: 'long', year: 'numeric' });

const weekday = named({ weekday: 'long' });

/** "Thursday 7" */
export const formatDayOfMonth = (day) => `${weekday(day)} ${day.getDate()}`;

/** "Thursday 7 January 2027" */
export const formatWholeDay = (day) => `${formatDayOfMonth(day)} ${formatMonth(day)}`;
