/** "the title, skills and salary" */
export const nameParts = (parts) => `the ${parts.join(', ').replace(/, ([^,]+)$/, ' and $1')}`;
