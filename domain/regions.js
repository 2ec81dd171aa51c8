// A region is a district, a city made of wards, or a whole province.
import {DISTRICT_TABLE} from './district-table.js';
import {choiceField} from './fields.js';

const PROVINCE_NAMES = [
  ['11', '서울', 'Seoul'],
  ['41', '경기', 'Gyeonggi'],
  ['28', '인천', 'Incheon'],
  ['26', '부산', 'Busan'],
  ['27', '대구', 'Daegu'],
  ['30', '대전', 'Daejeon'],
  ['12', '전남광주', 'Jeonnam-Gwangju'],
  ['31', '울산', 'Ulsan'],
  ['36', '세종', 'Sejong'],
  ['51', '강원', 'Gangwon'],
  ['43', '충북', 'Chungbuk'],
  ['44', '충남', 'Chungnam'],
  ['52', '전북', 'Jeonbuk'],
  ['47', '경북', 'Gyeongbuk'],
  ['48', '경남', 'Gyeongnam'],
  ['50', '제주', 'Jeju'],
];

const mean = values =>
  values.reduce((sum, value) => sum + value) / values.length;

const groupOf = (kind, code, name, members) => ({
  kind,
  code,
  name,
  provinceCode: code.slice(0, 2),
  lat: mean(members.map(member => member.lat)),
  lng: mean(members.map(member => member.lng)),
  districtCodes: members.map(member => member.code),
});

export const DISTRICTS = DISTRICT_TABLE.map(([code, ko, en, lat, lng]) =>
  groupOf('district', code, {ko, en}, [{code, lat, lng}]),
);

export const PROVINCES = PROVINCE_NAMES.map(([code, ko, en]) =>
  groupOf(
    'province',
    code,
    {ko, en},
    DISTRICTS.filter(district => district.provinceCode === code),
  ),
);

// A ward is named "city ward", and its city's official code ends in 0.
const WARDS = DISTRICTS.filter(district => district.name.ko.includes(' '));
const cityCodeOf = ward => `${ward.code.slice(0, 4)}0`;

const CITIES = [...new Set(WARDS.map(cityCodeOf))].map(code => {
  const wards = WARDS.filter(ward => cityCodeOf(ward) === code);
  const {ko, en} = wards[0].name;
  return groupOf(
    'city',
    code,
    {ko: ko.split(' ')[0], en: en.split(' ')[0]},
    wards,
  );
});

// In code order, each province and city comes just before its members.
export const REGIONS = [...PROVINCES, ...CITIES, ...DISTRICTS].sort((a, b) =>
  a.code < b.code ? -1 : 1,
);

const REGIONS_BY_CODE = new Map(REGIONS.map(region => [region.code, region]));

export const regionOf = code => REGIONS_BY_CODE.get(code);

export const shortRegionName = (code, language) =>
  regionOf(code).name[language];

// District names repeat across provinces, so the full name carries both.
export function regionName(code, language) {
  const {kind, name, provinceCode} = regionOf(code);
  const province = shortRegionName(provinceCode, language);
  if (kind === 'province') {
    return province;
  }
  return language === 'ko'
    ? `${province} ${name.ko}`
    : `${name.en}, ${province}`;
}

export const DISTRICT_CODE = choiceField(DISTRICTS.map(({code}) => code));
export const REGION_CODE = choiceField(REGIONS.map(({code}) => code));
