export interface TestLogin {
  phone: string;
  name: string;
  title: string;
}

export const TEST_LOGINS = {
  manager: { phone: '+12025550101', name: 'Noor Haddad', title: 'Manager' },
  staff: { phone: '+12025550102', name: 'Sam Okafor', title: 'Staff' },
  colleague: { phone: '+12025550103', name: 'Priya Nair', title: 'Staff' },
  shopper: { phone: '+12025550104', name: 'Lena Park', title: 'Shopper' },
  secondManager: { phone: '+12025550111', name: 'Jonas Weber', title: 'Harbour Row manager' },
} satisfies Record<string, TestLogin>;
