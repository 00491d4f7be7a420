const password = 'foothold-local';

export const logins = {
  recruiter: {
    email: 'recruiter@foothold.test',
    password,
    role: 'recruiter',
    name: 'Rita Vance',
    employerName: 'Northwind Labs',
  },
  companyRecruiter: {
    email: 'company@foothold.test',
    password,
    role: 'recruiter',
    name: 'Hugo Brandt',
    employerName: 'Harbor Health',
  },
  candidate: { email: 'candidate@foothold.test', password, role: 'candidate', name: 'Amara Okafor' },
};
