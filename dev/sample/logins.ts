import type { Role } from '../../domain/auth/user';

interface SampleLogin {
  role: Role;
  phone: string;
  description: string;
}

export const SAMPLE_LOGINS = {
  parent: {
    role: 'parent',
    phone: '+998901110001',
    description: 'Dilnoza, two children with history',
  },
  secondAdult: {
    role: 'parent',
    phone: '+998901110002',
    description: "the second number of Dilnoza's family",
  },
  newParent: {
    role: 'parent',
    phone: '+998901119999',
    description: 'a number the CRM does not know',
  },
  teacher: { role: 'teacher', phone: '+998902220001', description: 'Malika, music teacher' },
  staff: { role: 'staff', phone: '+998903330001', description: 'Nargiza, front desk' },
} satisfies Record<string, SampleLogin>;
