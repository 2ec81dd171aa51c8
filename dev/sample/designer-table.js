// Key, salon, district, street, speciality, reviews and the rating to aim for.
// A Korean name after the key makes the whole profile Korean.
export const DESIGNER_TABLE = [
  ['seoyeon', 'Salon Onyu', '11440', 'Mangwon-ro', 'waves', 58, 4.9],
  ['minjun', 'Atelier Sum', '11440', 'Donggyo-ro', 'perms', 34, 4.8],
  ['haeun', 'Studio Bit', '11440', 'Wausan-ro', 'layers', 27, 4.7],
  ['yuna', 'Mellow Room', '11440', 'Yeonnam-ro', 'vivid', 22, 4.7],
  ['taeyang', 'Barber Gil', '11440', 'Poeun-ro', 'barber', 19, 4.6],
  ['sujin:수진', '헤어 다온', '11440', '성미산로', 'waves', 16, 4.7],
  ['jisoo', 'Danbal House', '11440', 'Yanghwa-ro', 'bobs', 15, 4.6],
  ['hyunwoo', 'Cut & Grain', '11440', 'Dongmak-ro', 'barber', 11, 4.3],
  ['nabi', 'Soop Head Spa', '11440', 'Tojeong-ro', 'care', 12, 4.6],
  ['eunchae:은채', '살롱 노을', '11440', '월드컵로', 'colour', 9, 4.5],
  ['rowoon', 'Curl Club', '11440', 'Huiujeong-ro', 'curls', 7, 4.2],
  ['sol', 'Room 203', '11440', 'Jandari-ro', 'layers', 0, 0],
  ['chaeyoung', 'Maison Yul', '11680', 'Dosan-daero', 'colour', 26, 4.8],
  ['jihoon', 'The Gentle Line', '11680', 'Teheran-ro', 'barber', 17, 4.7],
  ['ara:아라', '청담 라온', '11680', '압구정로', 'waves', 18, 4.6],
  ['yeonwoo', 'Salon Miru', '11650', 'Seorae-ro', 'care', 10, 4.7],
  ['dohee', 'Brick & Bloom', '11200', 'Yeonmujang-gil', 'vivid', 16, 4.8],
  ['sion', 'Form Seongsu', '11200', 'Seongsui-ro', 'bobs', 9, 4.5],
  ['grace', 'Coil Seoul', '11170', 'Itaewon-ro', 'curls', 18, 4.8],
  ['jun', 'Hannam Edit', '11170', 'Daesagwan-ro', 'layers', 8, 4.4],
  ['miran:미란', '서촌 머릿결', '11110', '자하문로', 'care', 11, 4.8],
  ['hyejin', 'Hair Pado', '11410', 'Yonsei-ro', 'perms', 13, 4.4],
  ['seungho:승호', '바버 한량', '11140', '을지로', 'barber', 8, 4.5],
  ['bitna', 'Lakeside Hair', '11710', 'Baekjegobun-ro', 'waves', 12, 4.6],
  ['kyuri', 'Tint Lab', '11215', 'Achasan-ro', 'vivid', 7, 3.9],
  ['wonjae', 'Ten Past Six', '11560', 'Yeouinaru-ro', 'barber', 6, 4.5],
  ['boram:보람', '봄날 헤어', '11620', '관악로', 'bobs', 0, 0],
  ['sunwoo', 'Hair Namu', '11350', 'Dongil-ro', 'perms', 5, 4.2],
  ['haeri', 'Salon Yoonseul', '26350', 'Dalmaji-gil', 'waves', 17, 4.8],
  ['dongha', 'Harbour Barber', '26350', 'Gunam-ro', 'barber', 8, 4.7],
  ['jian:지안', '서면 모아헤어', '26230', '서전로', 'colour', 12, 4.6],
  ['yeseul', 'Jeonpo Scissors', '26230', 'Jeonpo-daero', 'layers', 8, 4.4],
  ['roa', 'Blue Hour', '26500', 'Gwangan-ro', 'vivid', 0, 0],
  ['soyoung', 'Salon Haru', '41135', 'Jeongjail-ro', 'bobs', 13, 4.7],
  ['jaehyun:재현', '판교 맨즈룸', '41135', '판교역로', 'barber', 7, 4.6],
  ['narae', 'Hair Ieum', '41117', 'Gwanggyo-ro', 'colour', 6, 4.5],
  ['dabin', 'Canal Hair', '28185', 'Convensia-daero', 'layers', 6, 4.7],
  ['hyeonji:현지', '동성로 꽃단장', '27110', '동성로', 'waves', 7, 4.6],
  ['sanghoon', 'Studio Dot', '30200', 'Daehak-ro', 'barber', 5, 4.4],
  ['iseul', 'Baram Hair', '50110', 'Aewol-ro', 'care', 5, 4.8],
];

export const APPLICANT_TABLE = [
  ['dahye', 'Salon Dalbit', '11440', 'Seongji-gil', 'bobs', 0, 0],
  ['eunsol', 'Hair Poom', '26500', 'Suyeong-ro', 'care', 0, 0],
  ['mirae', 'Studio Mirae', '11590', 'Sangdo-ro', 'colour', 0, 0],
];

export const MEN =
  'minjun taeyang hyunwoo rowoon jihoon jun seungho wonjae dongha jaehyun sanghoon'.split(
    ' ',
  );

export const BIOS = {
  seoyeon:
    'Soft waves that dry well on their own. I work mostly with fine and bleached hair.',
  minjun:
    'Perms for people with five minutes in the morning. Nine years behind the chair, for women and men.',
  haeun:
    'I cut layers on dry hair, so what you see in the chair is what you get at home.',
  yuna: 'Pink, silver, milk tea. I always test a strand first, and I will say so if your hair needs a rest.',
  taeyang:
    'Clean fades and two-blocks, a minute from Mangwon Market. One chair, no rush.',
  sujin:
    '손질이 편한 웨이브를 만들어요. 모발 상태를 먼저 보고 무리한 시술은 권하지 않아요.',
  jisoo:
    'Bobs, and little else. Thinking of the big chop? We will find the length together.',
  hyunwoo:
    'Sides that stick out are my favourite problem. Quick, tidy cuts at a fair price.',
  nabi: 'Scalp and damage care in a quiet room. Small talk is entirely optional.',
  eunchae:
    '피부 톤에 맞는 컬러를 찾아 드려요. 물이 빠진 뒤의 색까지 생각해서 염색해요.',
  rowoon:
    'Big curls, born or made. I will show you how to keep them without a dryer.',
  sol: 'My own small studio at last, after six years in Cheongdam. Light layers and fringes.',
  chaeyoung:
    'Colourist for twelve years. Browns with depth, and balayage that grows out kindly.',
  jihoon:
    'Classic scissor cuts that suit a jacket on Monday and a cap on Saturday.',
  ara: '웨딩과 화보 현장에서 10년을 보냈어요. 얼굴형에 맞춘 굵은 웨이브가 전문이에요.',
  yeonwoo:
    'I bring over-processed hair back step by step, with a plan you can follow at home.',
  dohee:
    'High-lift blondes and bold colour. Bring a photo and a free afternoon.',
  sion: 'Precise lines, cut to keep their shape for two months.',
  grace:
    'Trained in London on curly and coily hair. I cut curl by curl, in English or Korean.',
  jun: 'Lived-in layers that look better in week four than on day one.',
  miran:
    '서촌 한옥에서 한 번에 한 분만 모셔요. 20년 경력의 두피·모발 관리 전문이에요.',
  hyejin:
    'First perm? Most of my customers are students, and I explain every step.',
  seungho: '을지로 골목의 작은 바버숍이에요. 포마드와 크롭컷을 가장 잘해요.',
  bitna:
    'Volume at the root, softness at the ends. By Seokchon Lake, with parking.',
  kyuri:
    'Festival colour, hidden panels and anything else that you saved at two in the morning.',
  wonjae: 'Office cuts that start on time and end on time.',
  boram: '단발과 앞머리를 꼼꼼하게 잘라요. 새로 문을 연 1인 미용실이에요.',
  sunwoo:
    'A neighbourhood salon for the whole family. Natural perms that last.',
  haeri: 'Waves that stand up to sea wind and a Busan summer.',
  dongha: 'Short cuts and a hot towel, two streets from the beach.',
  jian: '탈색 없이도 맑은 색을 내는 데 자신 있어요. 서면역에서 걸어서 3분이에요.',
  yeseul:
    'Hush cuts and face-framing layers. I take weight out and leave the length.',
  roa: 'Pastels and silver with a view of the bridge. Newly opened.',
  soyoung: 'Short hair for busy people. Wash it, shake it, go.',
  jaehyun:
    '뜨는 옆머리와 가라앉는 윗머리를 함께 잡아 드려요. 손질법도 알려 드려요.',
  narae: 'Gentle colour and grey blending, with low-ammonia dyes.',
  dabin: 'Growing it out? I keep it in shape at every awkward length.',
  hyeonji: '오래가는 웨이브를 연구해요. 집에서 말리는 방법까지 꼭 알려 드려요.',
  sanghoon: 'Easy cuts and soft perms, across from the university gate.',
  iseul:
    'Care for hair that lives with salt, sun and wind. I use Jeju camellia oil.',
  dahye:
    'Soft bobs and wispy fringes, in a two-chair salon near Hapjeong Station.',
  eunsol: 'Slow, thorough treatments for tired hair and tired people.',
  mirae: 'Everyday colour that needs little upkeep.',
};
