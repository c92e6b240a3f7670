import type { Gender } from "@set-a-set/domain";

/** `common` is ordered by frequency; `rare` is the long tail. */
export interface NameWords {
  common: string[];
  rare: string[];
}

function splitList(text: string): string[] {
  return text.trim().toUpperCase().split(/\s+/);
}

function combineParts(prefixes: string, suffixes: string): string[] {
  return splitList(prefixes).flatMap((prefix) => splitList(suffixes).map((end) => prefix + end));
}

export const GIVEN_NAMES: Record<Gender, NameWords> = {
  M: {
    common: splitList(`
      João Pedro Lucas Gabriel José Rafael Matheus Guilherme Carlos Felipe Gustavo Luiz Bruno
      Arthur Paulo Daniel Eduardo Leonardo Marcos Rodrigo Thiago Vinícius Henrique André Davi
      Miguel Antônio Marcelo Fernando Ricardo Victor Caio Enzo Diego Francisco Bernardo Fábio
      Alexandre Samuel Murilo Heitor Leandro Igor Renato Otávio Sérgio Roberto Márcio Nicolas
      Anderson Renan Júlio César Augusto Danilo Douglas Emanuel Jorge Lorenzo Luan Maurício
      Rogério Wagner Yuri Adriano Alan Álvaro Benício Breno Cauã Cláudio Cristiano Dênis Edson
      Elias Erick Everton Fabrício Flávio Frederico Geraldo Gilberto Giovanni Hélio Humberto
      Ian Isaac Ítalo Ivan Jefferson Joaquim Jonas Kenji Kléber Levi Lúcio Manoel Mário Mauro
      Moisés Natan Nelson Osvaldo Pablo Raimundo Raul Reinaldo Rubens Ryan Saulo Sebastião
      Sílvio Tadeu Théo Tomás Ulisses Valter Vicente Wesley William Wilson Yago`),
    rare: combineParts(
      "Ad Al Am Cl Claud Den Ed El Er Franc Gen Gil Iv Jan Jos Luc Mar Nat Od Ren Rom Ron Val Wand",
      "ilson enilson ivaldo imar ivan erson airton emir ildo inei enildo ilton iel ércio ísio",
    ),
  },
  F: {
    common: splitList(`
      Ana Maria Júlia Beatriz Laura Mariana Gabriela Letícia Camila Larissa Amanda Fernanda
      Isabela Luiza Sofia Bruna Juliana Carolina Giovanna Helena Alice Vitória Rafaela Aline
      Manuela Patrícia Clara Lívia Eduarda Yasmin Bianca Daniela Natália Renata Adriana Valentina
      Cecília Débora Elisa Emanuelle Fabiana Flávia Heloísa Ingrid Iara Jéssica Joana Karina Laís
      Lara Lorena Luana Lúcia Márcia Marina Mayumi Melissa Milena Mônica Nicole Olívia Paula
      Priscila Raquel Rebeca Regina Sabrina Sandra Sara Sílvia Simone Tainá Talita Tatiana Thaís
      Vanessa Verônica Viviane`),
    rare: combineParts(
      "Ad Al Claud Dan Ed El Franc Gil Iv Jan Jos Jul Luc Mar Nat Ros Sil Val",
      "ilene iane imara ineide icleia ielle iana inete ilda isete ivânia",
    ),
  },
};

export const SECOND_GIVEN_NAMES: Record<Gender, string[]> = {
  M: splitList("Henrique Eduardo Augusto Felipe Gabriel Antônio César Luiz Pedro Victor Miguel"),
  F: splitList("Clara Luiza Eduarda Cristina Vitória Beatriz Helena Carolina Aparecida"),
};

export const SURNAMES: NameWords = {
  common: splitList(`
    Silva Santos Oliveira Souza Lima Pereira Ferreira Costa Rodrigues Almeida Nascimento Alves
    Carvalho Araújo Ribeiro Gomes Martins Barbosa Rocha Dias Moreira Cardoso Teixeira Correia
    Mendes Nunes Soares Vieira Monteiro Freitas Machado Lopes Fernandes Gonçalves Ramos Batista
    Conceição Andrade Marques Moura Campos Cavalcanti Castro Pinto Reis Azevedo Melo Borges
    Medeiros Miranda Nogueira Pinheiro Tavares Bezerra Farias Duarte Cunha Guimarães Macedo
    Magalhães Fonseca Brito Coelho Sampaio Siqueira Queiroz Xavier Aguiar Amaral Antunes Assunção
    Barreto Bastos Bittencourt Braga Brandão Bueno Cabral Camargo Carneiro Chaves Coutinho Dantas
    D'Ávila Diniz Esteves Falcão Figueiredo Fontes Franco Furtado Galvão Garcia Gouveia Guedes
    Lacerda Leal Leite Lemos Lins Maciel Maia Matos Meireles Menezes Mesquita Morais Mota Neves
    Pacheco Paiva Passos Peixoto Pimentel Pires Portela Prado Rangel Rezende Sales Sant'Anna
    Santana Seixas Silveira Simões Toledo Torres Trindade Valente Vargas Vasconcelos Veloso Viana
    Villas-Boas Sato Suzuki Watanabe Kobayashi Ito Rossi Ferrari Bianchi Müller Schmidt Weber
    Becker Kowalski Haddad Nassif`),
  rare: [
    ...combineParts(
      `Bald Barb Bell Bern Bert Bon Bort Cald Camp Cas Cast Cor Fab Fav Font Franc Gall Gasp Giac
       Lomb Lor Magn Mant Marc Mart Mor Nard Pag Pal Pas Pell Ros Sart Scar Tom Trev Vent Zan`,
      "ini etti elli otto ato oni esi ucci ani olli aro azzo in ello",
    ),
    ...combineParts(
      "Aki Fuji Furu Hase Hira Ichi Ishi Iwa Kane Kita Kuro Matsu Miya Mori Naga Naka Nishi Oka Saka Shima Sugi Taka Take Yoshi",
      "moto mura da yama kawa shita zaki hara no uchi oka saki",
    ),
    ...combineParts(
      "Alt Baum Berg Eich Feld Gold Gross Hart Hoff Kauf Klein Lang Lind Neu Rein Rosen Stein Wald Weiss Winter",
      "mann er hardt bach meyer hofer dorf ke",
    ),
    ...combineParts(
      "Bar Bor Dombr Grab Jank Jabl Kam Koz Lew Maj Mal Now Orl Pawl Rutk Sad Sok Wis Woj Zal",
      "owski inski ewski ak czuk enko icz",
    ),
    ...combineParts(
      `Alv Amor Arr Barr Bot Cabr Cald Canh Carr Cerq Cord Cout Figu Frag Gam Lam Loured Mad Mont
       Negr Pedr Pen Quint Ram Reb Sarm Serr Sobr Tab Val Var Vil`,
      "eira eiro edo oso al ares elo ado ões ilho",
    ),
  ],
};

export const SURNAME_PARTICLES: Partial<Record<string, string>> = {
  SILVA: "DA",
  COSTA: "DA",
  ROCHA: "DA",
  CUNHA: "DA",
  CONCEIÇÃO: "DA",
  SANTOS: "DOS",
  REIS: "DOS",
  PASSOS: "DOS",
  NASCIMENTO: "DO",
  AMARAL: "DO",
  NEVES: "DAS",
  OLIVEIRA: "DE",
  SOUZA: "DE",
  ALMEIDA: "DE",
  ANDRADE: "DE",
  CARVALHO: "DE",
  FREITAS: "DE",
};
