import {after} from '@gyeol/domain/korean-time';
import {regionOf} from '@gyeol/domain/regions';
import {LOOKS} from '../../server/catalogue/looks.js';
import {inTransaction} from '../../server/db/connect.js';
import {designerProfiles, services} from '../../server/db/schema/designers.js';
import {weeklyHours} from '../../server/db/schema/schedule.js';
import {refreshListing} from '../../server/features/designers/listing.js';
import {refreshSummary} from '../../server/features/reviews/summary.js';
import {addAccounts, makeAccount} from './accounts.js';
import {BIOS, MEN} from './designer-table.js';
import {featuredDesigners} from './featured-designers.js';
import {chooseWeek} from './hours.js';
import {makeMenu} from './menus.js';
import {SPECIALITIES, chooseLooks} from './specialities.js';
import {createDealer} from './stage.js';

const looksFor = gender =>
  LOOKS.filter(({style}) => style.genderFit === gender);
const LOOKS_BY_GENDER = {female: looksFor('female'), male: looksFor('male')};
const DEARER_DISTRICTS = {11680: 1.5, 11650: 1.3, 11170: 1.25, 11200: 1.15};

const priceLevelOf = regionCode =>
  DEARER_DISTRICTS[regionCode] ?? (regionCode.startsWith('11') ? 0.95 : 0.8);

function placeIn(random, regionCode) {
  const {lat, lng} = regionOf(regionCode);
  return {
    lat: lat + random.real(-0.008, 0.008),
    lng: lng + random.real(-0.012, 0.02),
  };
}

// No Korean exchange begins with 0, so "Call" can ring nobody.
const phoneOf = random => `0700000${random.integer(1000, 9999)}`;

function makeDesigner(stage, deal, row, standing) {
  const {random} = stage;
  const [name, salonName, regionCode, street, speciality, reviewCount, rating] =
    row;
  const [key, koreanName] = name.split(':');
  const gender = MEN.includes(key) ? 'male' : 'female';
  const [building, floor] = [random.integer(5, 140), random.integer(1, 4)];
  const ownLook = deal(LOOKS_BY_GENDER[gender]);
  const looks = chooseLooks(random, SPECIALITIES[speciality]);
  const featured = featuredDesigners(stage);
  const designer = {
    ...makeAccount(stage, {key, koreanName, gender, regionCode, ...standing}),
    role: 'designer',
    phone: phoneOf(random),
    salonName,
    address: koreanName
      ? `${street} ${building}, ${floor}층`
      : `${floor}F, ${building} ${street}`,
    aim: {reviewCount, rating},
    portrait: ownLook.pictures.find(
      picture =>
        !Object.values(featured).some(({portrait}) => portrait === picture),
    ),
    place: placeIn(random, regionCode),
    priceLevel: priceLevelOf(regionCode) * random.real(0.85, 1.15),
    week: chooseWeek(random),
    looks: looks.filter(look => look !== ownLook),
    ...featured[key],
  };
  return {
    ...designer,
    menu: makeMenu(random, designer, SPECIALITIES[speciality].basics),
  };
}

function profileOf({photos}, designer) {
  const {id, salonName, address, regionCode, verificationStatus} = designer;
  return {
    ...designer.place,
    userId: id,
    salonName,
    address,
    regionCode,
    verificationStatus,
    bio: BIOS[designer.key],
    phone: designer.phone,
    photoId: photos.reserve(designer, designer.portrait, 'avatar', id),
    submittedAt: designer.createdAt,
  };
}

const serviceRowsOf = ({id, menu, createdAt}) =>
  Object.values(menu).map((service, index) => ({
    ...service,
    designerId: id,
    createdAt: after(createdAt, index),
  }));

export async function seedDesigners(stage, table, standing) {
  const deal = createDealer(stage.random);
  const designers = table.map(row => makeDesigner(stage, deal, row, standing));
  await addAccounts(stage, designers);
  await stage.insert(
    designerProfiles,
    designers.map(designer => profileOf(stage, designer)),
  );
  await stage.insert(services, designers.flatMap(serviceRowsOf));
  await stage.insert(
    weeklyHours,
    designers.map(({id, week}) => ({designerId: id, week})),
  );
  return designers;
}

export async function listDesigners({db}, designers) {
  await inTransaction(db, async tx => {
    for (const {id} of designers) {
      await refreshSummary(tx, id);
      await refreshListing(tx, id);
    }
  });
}
