/** Invented sample text. Lists are separated by "|", and "#" stands for a period number. */
export interface Language {
  locale: string;
  courses: string;
  teachers: string;
  rooms: string;
  periodFormats: string;
  lunch: string;
  weeks: string;
}

const ENGLISH: Language = {
  locale: 'en',
  courses:
    'Calculus II|Organic Chemistry|Data Structures|World History|Physics|Introduction to Psychology|Art|Microeconomics|Academic Writing|Operating Systems Lab|Spanish|Linear Algebra',
  teachers: 'Dr. Patel|J. Moore|Ms Okafor|Anna Lindqvist|Prof. Chen|Harris',
  rooms: 'Room 204|B112|Lab 3|Science Hall 12|LT-2|Gym|ENG 105',
  periodFormats: '#|Period #|P#|#.',
  lunch: 'Lunch Break',
  weeks: 'Weeks 1-12|odd weeks',
};

export const LANGUAGES: Language[] = [
  ENGLISH,
  ENGLISH,
  { ...ENGLISH, courses: 'CS 101|MATH2010|PHY 112|BIO 1A03|ECON 201|DBMS|OS LAB|ENG102|DSA' },
  {
    locale: 'de',
    courses:
      'Mathe|Deutsch|Lineare Algebra|Theoretische Informatik|Sport|Geschichte|Bio|Einführung in die BWL',
    teachers: 'Frau Weber|Prof. Brandt|Krüger|MÜL',
    rooms: 'Raum 12|HS 3|B 2.15|R104',
    periodFormats: '#.|#. Stunde|#',
    lunch: 'Mittagspause',
    weeks: 'Woche 1-14',
  },
  {
    locale: 'es',
    courses:
      'Cálculo Diferencial|Física|Bases de Datos|Lengua y Literatura|Inglés|Programación Orientada a Objetos|Química',
    teachers: 'Lic. Romero|Marta Ibáñez|Ing. Soto',
    rooms: 'Aula 14|A-203|Laboratorio 2|Sala B',
    periodFormats: '#|#ª|#ª hora',
    lunch: 'RECREO',
    weeks: 'Semanas 1-15',
  },
  {
    locale: 'fr',
    courses:
      'Mathématiques|Histoire-Géo|Anglais|Droit des affaires|Physique Chimie|EPS|Analyse numérique',
    teachers: 'Mme Girard|M. Lefèvre|DUPONT A.',
    rooms: 'Salle 12|Amphi B|C204',
    periodFormats: '#|M#',
    lunch: 'Déjeuner',
    weeks: 'Semaines 1-12',
  },
  {
    locale: 'zh',
    courses:
      '高等数学|大学英语|线性代数|马克思主义基本原理|体育|数据结构与算法|大学物理实验|形势与政策',
    teachers: '王明|李晓华|张老师|欧阳静',
    rooms: '教三201|@A楼305|实验楼B402|3-228',
    periodFormats: '#|第#节',
    lunch: '午休',
    weeks: '1-16周|1-15周(单)|2-8,10-16周',
  },
  {
    locale: 'ja',
    courses: '線形代数|英語コミュニケーション|物理学実験|情報処理|国語|経済学入門|体育',
    teachers: '山田 太郎|佐藤|鈴木先生',
    rooms: '301教室|A棟102|E21',
    periodFormats: '#|#限|#時限',
    lunch: '昼休み',
    weeks: '1-15週',
  },
  {
    locale: 'ko',
    courses: '자료구조|대학영어|컴퓨터 네트워크|미적분학|경영학원론|글쓰기와 토론',
    teachers: '김민수|이서연|박지훈 교수',
    rooms: '공학관 301|A204|302호',
    periodFormats: '#|#교시',
    lunch: '점심시간',
    weeks: '1-15주',
  },
];
