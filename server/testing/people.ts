export const PASSWORD = 'shelf of mint boxes';
export const ADDRESS = { line1: '12 Sample Street', city: 'Austin', state: 'TX', zip: '78701' };
