import type { AccountHolder } from '../../src/processor/accountHolder';
import type { PixKeyCall } from '../../src/processor/pixDirectory';
import type { Simulator } from './Simulator';

export const OWNER_BY_PIX_KEY = {
  'carla.tavares@example.com': {
    name: 'Carla Tavares',
    taxId: '11177788861',
    bankName: 'Banco do Brasil',
  },
  '+5521998765432': { name: 'Paulo Nogueira', taxId: '98765432100', bankName: 'Itaú Unibanco' },
  '11222333000181': { name: 'Tecidos Aurora Ltda.', taxId: '11222333000181', bankName: 'Bradesco' },
  '7d9f0335-8dcc-4054-9bf9-0dbd61d36906': {
    name: 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo Moreira',
    taxId: '24681357928',
    bankName: 'Caixa Econômica Federal',
  },
  // The same eleven digits are one person's CPF and another's mobile number.
  '11987654374': { name: 'Helena Duarte', taxId: '11987654374', bankName: 'Santander' },
  '+5511987654374': { name: 'Otávio Lins', taxId: '12345678909', bankName: 'Banco Inter' },
} satisfies Record<string, AccountHolder>;

export function simulatePixDirectory(simulator: Simulator): void {
  const owners = new Map<string, AccountHolder>(Object.entries(OWNER_BY_PIX_KEY));

  simulator.addCall('/pix-keys/lookup', ({ pixKey }: PixKeyCall) => owners.get(pixKey.value));
  simulator.addSection(() => ({
    title: 'Pix keys at other banks',
    description: 'Any other key outside Tilim is not registered.',
    rows: [...owners].map(([key, owner]) => ({
      label: key,
      detail: `${owner.name}, ${owner.bankName}`,
    })),
  }));
}
