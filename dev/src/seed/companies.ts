export interface SeedCompany {
  name: string;
  city: string;
  currency: string;
  about: string;
  benefits: string;
}

/** All companies are fictional. The key is the company id. */
export const SEED_COMPANIES = {
  northbeam: {
    name: 'Northbeam Health',
    city: 'Berlin',
    currency: 'EUR',
    about: 'Northbeam Health helps 900 clinics book appointments and follow up with their patients.',
    benefits: '30 days of holiday, a public transport pass and €1,500 a year for learning.',
  },
  kestrel: {
    name: 'Kestrel Pay',
    city: 'Amsterdam',
    currency: 'EUR',
    about: 'Kestrel Pay handles checkout and payouts for 4,000 independent shops across Europe.',
    benefits: 'Share options, a home office budget and help with relocation.',
  },
  tidewater: {
    name: 'Tidewater Labs',
    city: 'Lisbon',
    currency: 'EUR',
    about: 'Tidewater Labs turns readings from ocean buoys into forecasts for ports and fish farms.',
    benefits: 'Private health insurance, flexible hours and a week at sea with our field team.',
  },
  orbit: {
    name: 'Orbit Freight',
    city: 'Hamburg',
    currency: 'EUR',
    about: 'Orbit Freight plans and tracks rail and road shipments for mid-sized manufacturers.',
    benefits: 'A company pension, a bike lease and a yearly profit share.',
  },
  lumen: {
    name: 'Lumen Learning Co.',
    city: 'London',
    currency: 'GBP',
    about: 'Lumen Learning Co. makes the maths and reading practice used in 2,300 primary schools.',
    benefits: 'A nine-day fortnight, six months of paid parental leave and two volunteering days.',
  },
  alpenwerk: {
    name: 'Alpenwerk Energie',
    city: 'München',
    currency: 'EUR',
    about: 'Alpenwerk Energie installs and runs solar, battery and heat pump systems for apartment blocks.',
    benefits: 'A 38-hour week, a thirteenth salary and free German lessons.',
  },
  juniper: {
    name: 'Juniper & Rye',
    city: 'Dublin',
    currency: 'EUR',
    about: 'Juniper & Rye delivers groceries from 200 local producers to homes across Ireland.',
    benefits: 'A weekly grocery box, health cover for your family and 27 days of holiday.',
  },
  halcyon: {
    name: 'Halcyon Security',
    city: 'New York',
    currency: 'USD',
    about: 'Halcyon Security finds and fixes cloud misconfigurations for hospitals and credit unions.',
    benefits: 'Full medical and dental cover, a 401(k) match and paid conference travel.',
  },
  monsoon: {
    name: 'Monsoon Analytics',
    city: 'Bengaluru',
    currency: 'INR',
    about: 'Monsoon Analytics forecasts demand for 30,000 neighbourhood stores and their distributors.',
    benefits: 'Health cover that includes your parents, stock options and a yearly learning week.',
  },
  fjord: {
    name: 'Fjordline Studio',
    city: 'Copenhagen',
    currency: 'DKK',
    about: 'Fjordline Studio is a 40-person agency that designs digital services for cities and museums.',
    benefits: 'Six weeks of holiday, lunch in the studio and Friday afternoons for your own projects.',
  },
  maple: {
    name: 'Maple Row Hotels',
    city: 'Toronto',
    currency: 'CAD',
    about: 'Maple Row Hotels runs 18 small hotels in restored buildings across Canada.',
    benefits: 'Extended health benefits, staff rates at every hotel and a retirement plan match.',
  },
  brightwell: {
    name: 'Brightwell Community Care Partnership',
    city: 'Manchester',
    currency: 'GBP',
    about: 'Brightwell provides nursing and rehabilitation at home for 6,000 people in the North West.',
    benefits: 'Paid travel time, funded professional registration and rotas published eight weeks ahead.',
  },
} satisfies Record<string, SeedCompany>;
