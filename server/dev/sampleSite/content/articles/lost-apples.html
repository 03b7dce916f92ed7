<figure>
    <img
        src="/images/lost-apples.png"
        width="1200"
        height="800"
        alt="A ladder leans into an apple tree heavy with red fruit"
    />
    <figcaption>
        Tree 17, which ripens in the second week of October and tastes faintly of aniseed.
    </figcaption>
</figure>
<p>
    The estate agent’s particulars said “rough ground to rear.” It took Philippa Garrow two winters
    with a billhook to find out how rough, and how much. Behind the brambles stood a tree, and eight
    paces behind that another, and by the second March she was standing in an orchard of forty-one
    apple trees, grey with lichen and planted as straight as pews.
</p>
<p>
    Each had a loop of wire grown deep into a low branch. Each loop had once held a label. That
    autumn the trees fruited, out of what looked like pure surprise at the daylight, and no two of
    them were the same.
</p>
<h2>Why a pip is no use</h2>
<p>
    An apple does not come true from seed. Plant a pip from the best you ever ate and you will get a
    stranger, probably a sour one. The only way to keep a variety is to cut a twig and graft it on
    to other roots, so that every tree of a given name is, in a sense, the same tree, handed along
    from knife to knife. When people stop bothering, the variety lasts as long as its last trunk.
</p>
<p>
    Somebody here had bothered forty-one times. The deeds gave her a name, a railway signalman
    called Eben Lusk, who had the cottage until the early sixties. A neighbour remembered being
    chased by him. Beyond that there was nothing, so Garrow put three apples from each tree into
    numbered paper bags and drove them to a village hall, where a man named Crispin Oyelaran sits
    behind a trestle table every October and tells people what they have got.
</p>
<h2>Reading an apple</h2>
<p>
    He does not begin by tasting. Flavour changes by the week, he says, and people are sentimental
    about it. He turns the fruit over and works through a list.
</p>
<ul>
    <li><strong>The shape.</strong> Flat, round, conical or oblong, and whether it has ribs.</li>
    <li>
        <strong>The eye.</strong> The dried remains of the blossom, open or closed, in a basin that
        may be smooth or puckered.
    </li>
    <li>
        <strong>The stalk.</strong> Stout or slender, and whether it stands clear of its hollow.
    </li>
    <li>
        <strong>The skin.</strong> Flushed, striped, greasy, or rough with russet like a cat’s
        tongue.
    </li>
</ul>
<p>
    Only then does he cut it in half. He named nineteen of Garrow’s apples that afternoon, with the
    queue muttering behind her, and took the rest home. By Christmas he had eleven more. Leaves sent
    to a laboratory accounted for another seven. That left four that matched nothing in any book or
    any collection.
</p>
<blockquote>
    <p>
        “Usually that means a seedling, some core thrown out of a window. But you could see the
        graft on all four. He had gone somewhere and asked for these. They were somebody’s
        favourite.”
    </p>
</blockquote>
<h2>The order of the rows</h2>
<p>
    It was Garrow who saw the pattern. She had pinned a plan of the orchard to the kitchen wall and
    was writing in, beside each name, the place where the variety had been grown. The first row all
    came from within a few miles of the coast. The second row came from a little further inland. She
    fetched an old railway atlas and laid a ruler on it.
</p>
<p>
    Lusk had planted the branch line. Tree by tree, in order, he had set out an apple from every
    station, halt and crossing keeper’s garden between the sea and the junction. The twigs had
    presumably come up to his signal box with the guard, wrapped in wet newspaper. The line closed
    the year after he died, and most of it is now under barley.
</p>
<p>
    This did not give the four their names, but it gave them addresses. Tree 17 fell between two
    known stations, at a place where the atlas showed a level crossing. Garrow went and knocked on
    doors. At the fifth, a woman of ninety took the apple, smelled it, and said without any
    hesitation that it was a Gatekeeper’s Late, that it was no good until you had kept it in a
    drawer, and that she had not seen one since she was married.
</p>
<p>
    The other three are still numbers. Garrow does not mind as much as she did. Every February she
    cuts a few dozen twigs, wraps them in wet newspaper, and posts them to anyone along the old line
    who will promise to plant one. She encloses a label, stamped in copper, and a note asking them
    to loosen the wire now and then.
</p>
